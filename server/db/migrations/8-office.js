export default async function office() {}
