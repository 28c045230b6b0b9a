export default async function pictures() {}
