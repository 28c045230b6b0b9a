export default async function feed() {}
