import { Stack } from 'expo-router';

// A stack of its own, so that all sign-in screens close together.
export default function SignInLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* The user is signed in by now, so the earlier steps must not come back. */}
      <Stack.Screen name="name" options={{ gestureEnabled: false }} />
    </Stack>
  );
}
