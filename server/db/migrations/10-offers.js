export default async function offers() {}
