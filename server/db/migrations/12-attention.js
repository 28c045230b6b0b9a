export default async function attention() {}
