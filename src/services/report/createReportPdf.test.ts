import { insertSales } from '../../../test/support/database';
import {
  createTestReport,
  getRenderedPages,
  seedLargeMonth,
} from '../../../test/support/reportDocument';
import { seedServices } from '../../../test/support/seedServices';
import { createReportRequest } from '../../domain/report';
import { TaskCancelledError } from '../task';

const profile = { company: 'Corner Café' };

describe('shared file', () => {
  test.each([
    ['Corner-Café_Sales_2027-01-01_2027-01-31.pdf', { profile }],
    ['Corner-Café_Sales-summary_2027-01-01_2027-01-31.pdf', { profile, kind: 'summary' }],
    ['Corner-Café_Ventes_2027-01-01_2027-01-31.pdf', { profile, settings: { language: 'fr' } }],
    ['Sales_2027-01-22.pdf', { request: createReportRequest('daily', '2027-01-22') }],
    ['Ana-Ruiz_Sales_2027-01-01_2027-01-31.pdf', { profile: { ownerName: 'Ana Ruiz' } }],
    ['A-B-100_Sales_2027-01-01_2027-01-31.pdf', { profile: { company: '../A/B: 100%?' } }],
  ])('is named %s', async (expectedName, options) => {
    const services = await seedServices({ sales: [{}], ...options });

    const { path } = await createTestReport(services, options);

    expect(path.replace(/^\/cache\/exports\/[^/]+\//, '')).toBe(expectedName);
  });

  test('has a title that serves as a mail subject', async () => {
    const file = await createTestReport(await seedServices({ sales: [{}], profile }));

    expect(file.title).toBe('Corner Café · Monthly sales report · 1 – 31 January 2027');
  });

  test('is the only file left', async () => {
    const services = await seedServices({ sales: [{}] });

    const { path } = await createTestReport(services);

    expect([...services.fileStorage.files.keys()]).toEqual([path]);
  });
});

describe('cleanup', () => {
  test('leaves no file when cancelled during the render', async () => {
    const services = await seedServices({ sales: [{}] });
    async function reportProgress() {
      if (services.pdfRenderer.renderPdf.mock.calls.length > 0) {
        throw new TaskCancelledError();
      }
    }

    await expect(createTestReport(services, { reportProgress })).rejects.toThrow(
      TaskCancelledError,
    );

    expect(services.fileStorage.files.size).toBe(0);
  });

  test('leaves no file when the move fails', async () => {
    const services = await seedServices({ sales: [{}] });
    jest.spyOn(services.fileStorage, 'moveFile').mockRejectedValue(new Error('disk full'));

    await expect(createTestReport(services)).rejects.toThrow('disk full');

    expect(services.fileStorage.files.size).toBe(0);
  });
});

test('omits a sale that is saved after the report has started', async () => {
  const services = await seedServices({ sales: [{}] });

  await createTestReport(services, { reportProgress: () => insertSales(services.database, [{}]) });

  expect(getRenderedPages(services)[0]).toContain(
    'Total | 22 Jan 2027 | Espresso | Uncategorised | 1 | 2.50 € | 2.50 € | ' +
      'Subtotal · Uncategorised | 2.50 € | Grand total | 2.50 €',
  );
});

describe('30,001 sales', () => {
  let services;

  beforeAll(async () => {
    services = await seedLargeMonth(30_001);
  });

  test('are refused for a full report', async () => {
    await expect(createTestReport(services)).rejects.toThrow(
      'saleCount must be at most 30000 for a full report, received 30001',
    );
  });

  test('are accepted for a summary', async () => {
    await createTestReport(services, { kind: 'summary' });

    expect(getRenderedPages(services)[0]).toContain('Sales | 30,001');
  });
});
