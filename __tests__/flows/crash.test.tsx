import { screen } from '@testing-library/react-native';
import { launch, phone, tap } from '../support/phone';
import '../support/project';

test('a screen that throws gives way to "Try again", which brings the app back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  phone.RouteMap = () => {
    throw new Error('The map broke');
  };
  await launch();
  await tap('Map');
  await screen.findByText('Something broke');

  await tap('Try again');

  expect(await screen.findByText('Bulgaria → Türkiye')).toBeOnTheScreen();
  logged.mockRestore();
});
