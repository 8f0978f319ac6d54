import {screen} from '@testing-library/react-native';

function listElements() {
  return screen.UNSAFE_root.findAll(() => true);
}

/** Returns the elements whose parent rendered during `runAction`. A render gives each child a new props object. */
export async function findRerenderedElements(runAction: () => Promise<void>) {
  const previousProps = new Set(listElements().map(element => element.props));
  await runAction();
  return listElements().filter(element => !previousProps.has(element.props));
}
