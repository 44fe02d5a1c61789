import { renderAppWithPermission, selectFrench } from '../support/settings';
import { setNow } from '../support/time';

describe('Acceptance check 11: reminder', () => {
  test('schedules one daily trigger at 20:00 in the current language', async () => {
    const { reminderScheduler } = await renderAppWithPermission();

    expect(reminderScheduler.scheduledReminders).toMatchObject([
      {
        title: 'Time to log today’s sales',
        body: 'Take a minute to add any that are missing.',
        hour: 20,
        minute: 0,
      },
    ]);
  });

  test('replaces it with one French trigger when the language changes at 21:15', async () => {
    setNow('2027-01-22T21:15:00');
    const { reminderScheduler } = await renderAppWithPermission();

    await selectFrench();

    expect(reminderScheduler.scheduledReminders).toMatchObject([
      {
        title: 'C’est l’heure de noter vos ventes',
        body: 'Prenez une minute pour compléter votre journée.',
        hour: 20,
        minute: 0,
      },
    ]);
  });
});
