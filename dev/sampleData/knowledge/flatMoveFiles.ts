import { createPdf } from '../../../test/fixtures/pdfFiles';
import type { ScriptedFile } from '../../node/scriptedDevice';

const tenancyAgreementPages = [
  `Assured shorthold tenancy: Flat 4, 18 Alder Row

1. Term

1.1 The tenancy begins on 1 September and lasts twelve months.

2. Rent

2.1 The rent is £1,450 per month, payable in advance on the first day of each month.
2.2 Rent that is more than fourteen days overdue carries interest at 3% above the
base rate.`,
  `5. Looking after the flat

5.1 The Tenant keeps the flat clean and reports leaks or faults to the Agent
without delay.
5.2 No pets may be kept without the written consent of the Landlord, which is not
unreasonably withheld.
5.3 The Landlord may enter for repairs after giving 24 hours' warning.`,
  `9. Ending the tenancy early

9.1 On or after 1 March, the Tenant may move out and end this agreement under the
break clause by giving not less than two months' written notice. No fee is payable
under this clause.

9.2 Notice may be given by email to the Agent and is treated as received on the
next working day.

9.3 The other options are to find a new tenant, for a fee of £50, or to agree an
early surrender, for one month's rent.`,
];

const depositTerms = `# Deposit terms

The deposit of £1,670 is held in a government-approved protection scheme.

When you move out, the deposit is due back within 10 days of the check-out inspection.

Deductions can cover unpaid rent, missing items and damage beyond fair wear and tear. Marks that are listed in the inventory cannot be charged.
`;

const inventory = `Inventory, 1 September

Hall: two door keys, one fob. Scuff marks beside the light switch.
Kitchen: oven, fridge, washing machine. Small chip in the worktop near the sink.
Bedroom: double bed, wardrobe. Carpet faded under the window.
Meters: electricity 18,204; gas 7,311.
`;

export async function createFlatMoveFiles(): Promise<ScriptedFile[]> {
  return [
    { name: 'Tenancy agreement.pdf', contents: await createPdf(tenancyAgreementPages) },
    { name: 'Deposit terms.md', contents: depositTerms },
    { name: 'Inventory.txt', contents: inventory },
  ];
}
