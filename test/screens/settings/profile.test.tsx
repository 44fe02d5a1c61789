import { screen } from '@testing-library/react-native';
import { getProfile } from '../../../src/services/database/profileRepository';
import { fillField, pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { pressSettingsRow } from '../../support/settings';

let services;

beforeEach(async () => {
  services = await renderApp({ profile: { company: 'Corner Café' }, logoBase64: btoa('old logo') });
  services.logoPicker.pickLogo.mockResolvedValue(btoa('new logo'));
  await pressSettingsRow(/^Corner Café,/);
});

function listFileContents() {
  return [...services.fileStorage.files.values()].map(String);
}

describe('details', () => {
  test('are stored without surrounding spaces', async () => {
    await fillField('Company', 'Chez Zoé ');
    await fillField('Your name', ' Zoé O’Neil');
    await fillField('E-mail', 'zoe@example.com ');
    await fillField('Phone or contact line', '01 99 00 12 34');

    await pressButton('Save');

    expect(await getProfile(services.database)).toMatchObject({
      company: 'Chez Zoé',
      ownerName: 'Zoé O’Neil',
      email: 'zoe@example.com',
      contactLine: '01 99 00 12 34',
    });
  });

  test('appear in Settings after a save', async () => {
    await fillField('Company', 'Chez Zoé');

    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Chez Zoé,/ })).toBeOnTheScreen();
  });

  test('appear in the report header preview while they are typed', async () => {
    await fillField('Phone or contact line', '12 Market Street');

    expect(screen.getByText('12 Market Street')).toBeOnTheScreen();
  });

  test('are refused with a malformed e-mail address', async () => {
    await fillField('E-mail', 'zoe@example');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an e-mail address/);
  });

  test('stay in the form after a failed save', async () => {
    await fillField('Company', 'Chez Zoé');
    services.database.faults.isNextWriteFailing = true;

    await pressButton('Save');

    expect(screen.getByLabelText('Company')).toHaveDisplayValue('Chez Zoé');
  });
});

describe('the logo', () => {
  test.each([
    ['Replace logo', ['new logo']],
    ['Remove logo', []],
  ])('is stored after "%s" as the files %j', async (buttonName, expected) => {
    await pressButton(buttonName);

    await pressButton('Save');

    expect(listFileContents()).toEqual(expected);
  });

  test.each(['Replace logo', 'Remove logo'])('is kept when "%s" is discarded', async buttonName => {
    await pressButton(buttonName);
    await pressButton('Back');

    await pressButton('Discard');

    expect(listFileContents()).toEqual(['old logo']);
  });

  test('is kept when the picker is cancelled', async () => {
    services.logoPicker.pickLogo.mockResolvedValue(null);
    await pressButton('Replace logo');

    await pressButton('Save');

    expect(listFileContents()).toEqual(['old logo']);
  });

  test('reports a picker failure', async () => {
    services.logoPicker.pickLogo.mockRejectedValue(new Error('simulated picker failure'));

    await pressButton('Replace logo');

    expect(screen.getByText(/^Could not open this photo/)).toBeOnTheScreen();
  });
});

describe('going back', () => {
  test('asks first when there is unsaved input', async () => {
    await fillField('Company', 'Chez Zoé');

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('returns to Settings when nothing changed', async () => {
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });
});
