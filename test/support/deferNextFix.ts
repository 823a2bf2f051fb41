import { act } from '@testing-library/react-native';

/** Makes the next fix pending. Returns the function that delivers it. */
export function deferNextFix(location) {
  let resolveFix;
  location.getPosition.mockReturnValueOnce(new Promise((resolve) => (resolveFix = resolve)));
  return (position) => act(async () => resolveFix(position));
}
