export default async function records() {}
