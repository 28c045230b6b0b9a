import { COMPANY_LOST, isOfLostCompany, isWaiting } from './items.js';

/**
 * Keeps the outbox in step with the companies that she works for. `record` remembers their names
 * past a sign-out, so that she can be told of one that she lost meanwhile.
 */
export function createCompanyWatch({ outbox, record }) {
  let known = [];

  const itemsOf = (companyId) => outbox.all().filter((item) => item.companyId === companyId);

  /** Last first, so that a kill leaves no later step waiting behind a refused one. */
  async function park(companyId) {
    for (const item of itemsOf(companyId).filter(isWaiting).reverse()) {
      const status = item.wasTurnedAway ? 403 : undefined;
      await outbox.save([{ ...item, refusal: { code: 'membership_revoked', status } }]);
    }
  }

  async function tellOfLoss({ companyId, companyName, utcOffsets, currency }) {
    if (itemsOf(companyId).some(({ kind }) => kind === COMPANY_LOST)) return;
    await outbox.add({
      kind: COMPANY_LOST,
      companyId,
      payload: { utcOffsets, currency },
      label: [companyName],
      refusal: { code: 'membership_revoked' },
    });
  }

  /** Hired again, what she could not deliver goes out after all. */
  async function resume(companyId) {
    for (const item of itemsOf(companyId).filter(isOfLostCompany)) {
      await (item.kind === COMPANY_LOST
        ? outbox.remove([item])
        : outbox.save([
            { ...item, refusal: undefined, failures: undefined, wasTurnedAway: false },
          ]));
    }
  }

  return {
    load: async (cached) => void (known = (await record.load()) ?? cached ?? []),

    /** It can be run again after a failure, and changes nothing when all is in step. */
    async follow(memberships) {
      const isCurrent = ({ companyId }) => memberships.some((it) => it.companyId === companyId);
      const lost = outbox.waiting().filter((item) => !isCurrent(item));
      for (const companyId of new Set(lost.map((it) => it.companyId))) await park(companyId);
      for (const company of known.filter((it) => !isCurrent(it))) await tellOfLoss(company);
      for (const { companyId } of memberships) await resume(companyId);

      const now = memberships.map(({ companyId, companyName, utcOffsets, currency }) => ({
        companyId,
        companyName,
        utcOffsets,
        currency,
      }));
      if (JSON.stringify(now) === JSON.stringify(known)) return;
      known = now;
      await record.saveOrRemove(known);
    },
  };
}
