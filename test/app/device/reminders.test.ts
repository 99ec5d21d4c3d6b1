import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import {
  listScheduledNotifications,
  permission,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from '../standIns/notifications';
import { setAppState } from '../standIns/systemEvents';
import { advanceTime, pressButton, pressControl, t } from '../support/interactions';
import { launchApp } from '../support/launchApp';
import { PATIENT } from '../support/practice';

async function toggleReminder(isEnabled) {
  await fireEvent(screen.getByLabelText(t('reminder.title')), 'valueChange', isEnabled);
  await advanceTime(0);
}

beforeEach(() => launchApp(PATIENT, 'settings'));

test('launching the app shows no permission prompt', async () => {
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

describe('with permission granted', () => {
  beforeEach(() => toggleReminder(true));

  test('one daily reminder is scheduled', async () => {
    expect(listScheduledNotifications()).toMatchObject([
      {
        content: { title: 'Entretempo', body: 'Tem um minuto para você?' },
        trigger: { type: 'daily', hour: 20, minute: 0, channelId: 'reminders' },
      },
    ]);
  });

  if (Platform.OS === 'android') {
    test('the channel is created before the prompt', async () => {
      const [channelCallOrder] = setNotificationChannelAsync.mock.invocationCallOrder;
      const [promptCallOrder] = requestPermissionsAsync.mock.invocationCallOrder;
      expect(channelCallOrder).toBeLessThan(promptCallOrder);
    });
  } else {
    test('no channel is created', async () => {
      expect(setNotificationChannelAsync).not.toHaveBeenCalled();
    });
  }

  test('a new time replaces the reminder', async () => {
    await pressControl('radio', '12:30');
    expect(listScheduledNotifications()).toMatchObject([{ trigger: { hour: 12, minute: 30 } }]);
  });

  test('a new language replaces the reminder', async () => {
    await pressControl('radio', 'English');
    expect(listScheduledNotifications()).toMatchObject([
      { content: { body: 'Got a minute for yourself?' } },
    ]);
  });

  test('the switch cancels the reminder', async () => {
    await toggleReminder(false);
    expect(listScheduledNotifications()).toEqual([]);
  });

  test('signing out cancels the reminder', async () => {
    await pressButton(t('settings.signOut'));
    expect(listScheduledNotifications()).toEqual([]);
  });
});

describe('with permission denied', () => {
  beforeEach(async () => {
    permission.promptAnswer = 'denied';
    await toggleReminder(true);
  });

  test('nothing is scheduled', async () => {
    expect(listScheduledNotifications()).toEqual([]);
  });

  test('Home shows the banner', async () => {
    await pressButton(t('common.back'));
    expect(screen.getByText(t('reminder.blockedTitle'))).toBeVisible();
  });

  test('the banner opens the system settings', async () => {
    await pressButton(t('reminder.allow'));
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in the system settings schedules the reminder', async () => {
    await setAppState('background');
    permission.status = 'granted';
    await setAppState('active');
    expect(listScheduledNotifications()).toHaveLength(1);
    expect(screen.queryByText(t('reminder.blockedTitle'))).toBeNull();
  });
});
