export default async function indexes() {}
