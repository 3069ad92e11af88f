import commissionCases from '../../../test-cases/commission-cases.json';
import pricingCases from '../../../test-cases/pricing-cases.json';
import { buildService, buildStaff } from '../../test/builders';
import { addLineCommissions, allocateTotal } from './commission';

/** Turns a line of a shared case, which also holds its terms, into a line and its records. */
function parseCaseLine({ unitPrice, qty, hasBarber = true, ...terms }) {
  const barber = buildStaff({
    commissionPct: terms.commissionOverridePct ?? null,
    overrideAppliesToProducts: terms.overrideAppliesToProducts ?? true,
  });
  const service = buildService({
    type: terms.type ?? 'service',
    commissionPct: terms.commissionPct,
    commissionAmount: terms.commissionAmount ?? null,
    barberPrices: [{ staffId: barber.id, commissionAmount: terms.barberCommissionAmount ?? null }],
  });
  const line = { serviceId: service.id, barberId: hasBarber ? barber.id : null, unitPrice, qty };
  return { line, service, barber };
}

function calculateCaseLines(caseLines, total) {
  const parts = caseLines.map(parseCaseLine);
  return addLineCommissions(
    { lines: parts.map(({ line }) => line), total },
    { services: parts.map(({ service }) => service), staffList: parts.map(({ barber }) => barber) },
  );
}

test.each(commissionCases)('$name', ({ input, expected }) => {
  const [line] = calculateCaseLines([{ ...input, unitPrice: 100_000 }], input.netAmount);

  expect(line.commissionAmount).toBe(expected);
});

describe('shared pricing cases', () => {
  test.each(pricingCases.filter(({ expected }) => !expected.error))(
    '$name',
    ({ input, expected }) => {
      const lines = calculateCaseLines(input.lines, expected.total);

      expect(lines.map((line) => line.netAmount)).toEqual(expected.netAmounts);
      expect(lines.map((line) => line.commissionAmount)).toEqual(expected.commissionAmounts);
    },
  );
});

test('allocates exactly when a product exceeds the safe integer range', () => {
  expect(allocateTotal(999_999_999, [500_000_001, 499_999_999])).toEqual([
    500_000_000, 499_999_999,
  ]);
});

test("leaves the commission unknown without the barber's terms", () => {
  const { line, service, barber } = parseCaseLine({ unitPrice: 50_000, qty: 1, commissionPct: 40 });
  const staffList = [{ ...barber, overrideAppliesToProducts: null }];

  const lines = addLineCommissions(
    { lines: [line], total: 50_000 },
    { services: [service], staffList },
  );

  expect(lines[0].commissionAmount).toBeNull();
});
