export default async function access() {}
