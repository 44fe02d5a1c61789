import { createTestReport, renderReportPages } from '../../../../test/support/reportDocument';
import { seedServices } from '../../../../test/support/seedServices';

const TITLE_BLOCK = 'Monthly sales report | 1 – 31 January 2027 | Generated on 22 January 2027';

async function renderHtml(options) {
  const services = await seedServices({ sales: [{}], ...options });
  await createTestReport(services);
  return services.pdfRenderer.renderPdf.mock.calls[0][0];
}

test.each([
  [
    'a complete profile',
    {
      company: 'Corner Café',
      ownerName: 'Ana Ruiz',
      email: 'ana@example.com',
      contactLine: '01 99',
    },
    `Corner Café | Ana Ruiz | ana@example.com | 01 99 | ${TITLE_BLOCK}`,
  ],
  ['an owner without a company', { ownerName: 'Ana Ruiz' }, `Ana Ruiz | ${TITLE_BLOCK}`],
  ['an empty profile', {}, TITLE_BLOCK],
])('prints the header of %s', async (_description, profile, expectedHeader) => {
  const [page] = await renderReportPages({ profile });

  expect(page.split(' | Total')[0]).toBe(expectedHeader);
});

test('embeds the logo', async () => {
  expect(await renderHtml({ logoBase64: 'bG9nbw==' })).toContain(
    'src="data:image/jpeg;base64,bG9nbw=="',
  );
});

test('omits a logo whose file is missing', async () => {
  expect(await renderHtml({ profile: { logoPath: 'logos/missing.jpg' } })).not.toContain('<img');
});

test.each([
  { profile: { company: '</title><i>' } },
  { profile: { contactLine: '<i>' } },
  { settings: { currencySymbol: '<i>' } },
])('escapes the markup in %j', async options => {
  expect(await renderHtml(options)).not.toContain('<i>');
});
