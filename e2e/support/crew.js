// The set-up that the tests of answering share.
import { expect, test as base } from './fixtures.js';

export const HOUSE = 'Test House';

export const test = base.extend({
  /** One worker, and short ways to give her jobs and to open her app. */
  async crew({ app, office, worker }, provide) {
    const offer = (name = HOUSE, terms) =>
      name === HOUSE ? office.assign(worker, terms) : office.assignAt(worker, name, terms);
    /** Signs in, and waits for the card of the job with this `name`, if any. */
    async function signIn(name) {
      await app.signIn(worker);
      await expect(name ? app.group(name) : app.tab('schedule')).toBeVisible();
    }
    await provide({
      worker,
      offer,
      signIn,
      accepted: async (name, terms) => worker.step(await offer(name, terms), 'accepted'),
      /** Signs her in with one pending job on the screen, and gives that job. */
      async signInToOffer(terms) {
        const job = await offer(HOUSE, terms);
        await signIn(HOUSE);
        return job;
      },
      /** Makes her a member of a second company too, and signs her in to the first. */
      async signInToBoth(other) {
        const there = await other.hireAlso(worker);
        await app.signIn(there);
        await app.choose('Test Company');
        return there;
      },
    });
  },
});
