import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { FeedbackHost, useColors } from '../../ui';
import { useSessionManager } from '../session';

export function RootLayout(): ReactElement {
  const colors = useColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const isSignedIn = useStore(useSessionManager().store, ({ runtime }) => runtime !== null);

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
      </Stack>
      {/* A session has its own host, behind the lock. */}
      {!isSignedIn && <FeedbackHost />}
    </ThemeProvider>
  );
}
