import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { CrashGuard } from '@/components/ui/CrashGuard';
import { ToastHost } from '@/components/ui/ToastHost';
import { useStartup } from '@/hooks/useStartup';
import { useTheme } from '@/hooks/useTheme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { queryClient } from '@/services/cache';

export function App(): ReactNode {
  const ready = useStartup();
  const { scheme, colors } = useTheme();
  if (!ready) return null;
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <CrashGuard>
            <RootNavigator />
          </CrashGuard>
          <ConfirmHost />
          <ToastHost />
        </QueryClientProvider>
      </SafeAreaProvider>
    </View>
  );
}
