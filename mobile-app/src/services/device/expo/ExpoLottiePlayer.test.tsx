import { render } from '@testing-library/react-native';
import LottieView from 'lottie-react-native';

import { ExpoLottiePlayer } from './ExpoLottiePlayer';
import confettiAnimation from '../../../../assets/confetti.json';

jest.mock('lottie-react-native', () => jest.fn(() => null));

test('the animation plays once', () => {
  render(<ExpoLottiePlayer animation={confettiAnimation} onFinish={jest.fn()} />);

  expect(jest.mocked(LottieView).mock.calls[0][0]).toMatchObject({ autoPlay: true, loop: false });
});
