import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { advanceTime, pressButton } from '../../support/interactions';
import {
  delayMethod,
  listSharedFileNames,
  openReports,
  openReportsWithSaleCount,
} from './openReports';

const CAFE = { sales: [{}], profile: { company: 'Corner Café' } };
const PDF_FAILURE = 'Could not create report. Try again.';

async function runAction(name: string, durationMs = 100) {
  await pressButton(name);
  await advanceTime(durationMs);
}

function queryProgress() {
  return screen.queryByRole('progressbar', { name: 'Creating your report' });
}

test.each([
  ['Generate PDF', 'Corner-Café_Sales_2027-01-01_2027-01-31.pdf'],
  ['Summary PDF', 'Corner-Café_Sales-summary_2027-01-01_2027-01-31.pdf'],
  ['Export CSV', 'Corner-Café_Sales_2027-01-01_2027-01-31.csv'],
])('one tap on %s shares %s', async (name, expectedFileName) => {
  const services = await openReports(CAFE);

  await runAction(name);

  expect(listSharedFileNames(services)).toEqual([expectedFileName]);
});

test('Print opens the print dialog with the full table', async () => {
  const { printService } = await openReports(CAFE);

  await runAction('Print');

  expect(printService.printPdf).toHaveBeenCalledWith(expect.stringMatching(/_Sales_2027.*\.pdf$/));
});

test('shares nothing for a tap while an empty range loads', async () => {
  const services = await openReports(CAFE);
  delayMethod(services.database, 'execute', 50);
  await pressButton('Previous period');

  await runAction('Generate PDF', 1_000);

  expect(listSharedFileNames(services)).toEqual([]);
});

test('dismissing the share sheet is not an error', async () => {
  const { shareService } = await openReports(CAFE);
  shareService.shareFile.mockResolvedValue('dismissed');

  await runAction('Generate PDF');

  expect(screen.queryByText(PDF_FAILURE)).toBeNull();
});

test.each([
  ['Generate PDF', 'pdfRenderer', 'renderPdf', PDF_FAILURE],
  ['Print', 'printService', 'printPdf', PDF_FAILURE],
  ['Export CSV', 'fileStorage', 'appendText', 'Could not export your sales. Try again.'],
])('%s reports a failure of %s.%s', async (name, serviceName, methodName, expectedMessage) => {
  const services = await openReports(CAFE);
  services[serviceName][methodName] = jest.fn().mockRejectedValue(new Error('simulated failure'));

  await runAction(name);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('a report that takes 3 seconds', () => {
  let services;

  beforeEach(async () => {
    services = await openReports(CAFE);
    delayMethod(services.pdfRenderer, 'renderPdf', 3000);
  });

  test('shows its progress', async () => {
    await runAction('Generate PDF', 1000);

    expect(queryProgress()).toBeOnTheScreen();
  });

  test('is not shared after Cancel', async () => {
    await runAction('Generate PDF', 1000);

    await runAction('Cancel', 3000);

    expect(listSharedFileNames(services)).toEqual([]);
  });

  test('closes its progress as soon as it is cancelled', async () => {
    await runAction('Generate PDF', 1000);

    await pressButton('Cancel');

    expect(queryProgress()).toBeNull();
  });

  test('is shared once after a double tap', async () => {
    await pressButton('Generate PDF');

    await runAction('Generate PDF', 4000);

    expect(listSharedFileNames(services)).toHaveLength(1);
  });
});

test('a quick report shows no progress while its share sheet stays open', async () => {
  const { shareService } = await openReports(CAFE);
  delayMethod(shareService, 'shareFile', 5000);

  await runAction('Generate PDF', 2000);

  expect(queryProgress()).toBeNull();
});

describe('the size limit', () => {
  test('allows the full table at 30,000 sales', async () => {
    await openReportsWithSaleCount(30_000);

    expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
  });

  test('is stated at 30,001 sales, before any tap', async () => {
    await openReportsWithSaleCount(30_001);

    expect(screen.getByRole('alert')).toHaveTextContent(/The limit is 30,000\./);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Too many sales for a full PDF',
    );
  });

  test('leaves the summary PDF available', async () => {
    const services = await openReportsWithSaleCount(30_001);

    await runAction('Summary PDF');

    expect(listSharedFileNames(services)).toEqual(['Sales-summary_2027-01-01_2027-01-31.pdf']);
  });

  test('makes Print use the summary', async () => {
    const { printService } = await openReportsWithSaleCount(30_001);

    await runAction('Print');

    expect(printService.printPdf).toHaveBeenCalledWith(expect.stringContaining('Sales-summary'));
  });
});
