/** How many pictures the app keeps for when there is no signal. */
export const keptPictures = (page) =>
  page.evaluate(async () => {
    const result = (request) =>
      new Promise((done) => (request.onsuccess = () => done(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'crew-pictures')) return 0;
    const database = await result(indexedDB.open('crew-pictures'));
    return result(database.transaction('files').objectStore('files').count());
  });
