import { createEvent } from '@coulisses/contract/events';
import { giveTickets } from '@coulisses/contract/orders';
import { act, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';
import { launch, sees, tap } from './support/app';
import { signInAs } from './support/sign-in';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

test('an admin opens an event, its editor and its box office, scans a ticket, and shows their own', async () => {
  const admin = await world.admin();
  const { id } = await admin.call(createEvent, {
    body: {
      orgId: admin.orgId,
      title: 'Marée basse',
      startsAt: '2037-06-12T20:00',
      endsAt: '2037-06-12T21:15',
      cityId: world.cities.lyon,
      venueName: 'La Halle aux Grains',
      address: '8 quai des Arts',
      ticketed: true,
      capacity: 13,
      ticketTypes: [{ name: 'Full price', price: 1800, currency: 'EUR' }],
    },
  });
  const { tickets } = await admin.call(giveTickets, {
    params: { id },
    body: { name: 'Inès', email: admin.email, quantity: 1 },
  });
  await signInAs(admin);
  await launch('/events');

  await tap('My tickets');
  await tap(/^Show my ticket/);
  expect(await screen.findByLabelText('QR code of ticket 1')).toBeVisible();
  await tap('Close');
  await tap(/Marée basse/);
  await sees('Only 12 places left');
  await tap('Map');
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?q=8%20quai%20des%20Arts%2C%20Lyon');

  await tap('More actions');
  await tap('Edit');
  await tap('Starts at, 20:00');
  await tap('Close');
  await tap('Back');
  await tap('Box office');
  await sees('1 place booked');

  await tap('Door');
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false }).mockResolvedValue({ granted: true });
  await tap('Start the camera');
  await tap('Open system settings');
  await tap('Start the camera');
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  await act(() => {
    for (const _frame of [1, 2, 3]) onBarcodeScanned({ data: tickets[0].code });
  });
  await sees('Admitted');
  await sees('1 of 1 in');
});
