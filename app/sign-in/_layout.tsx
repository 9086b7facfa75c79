import { Stack } from 'expo-router';

// A stack of its own, so that all sign-in screens close together.
export default function SignInLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
