import { useNavigation, usePreventRemove } from '@react-navigation/native';

let answer: Promise<boolean> | undefined;

/** While `isOn`, every way off this screen first waits for `mayLeave`. */
export function useLeaveGuard(isOn: boolean, mayLeave: () => Promise<boolean>): void {
  const navigation = useNavigation();
  usePreventRemove(isOn, ({ data }) => waitFor(mayLeave(), () => navigation.dispatch(data.action)));
}

function waitFor(permission: Promise<boolean>, leave: () => void): void {
  answer = permission.then((isGiven) => {
    if (isGiven) leave();
    return isGiven;
  });
}

/** Resolves to whether `navigate` went through, once any guard that it met has its answer. */
export async function tryToNavigate(navigate: () => void): Promise<boolean> {
  answer = undefined;
  navigate();
  return answer ?? true;
}
