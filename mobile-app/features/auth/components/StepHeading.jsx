import { AppText, Stack } from '../../../components';

export function StepHeading({ title, message, children }) {
  return (
    <Stack gap="xs">
      <AppText role="heading" aria-level={2} variant="heading" align="center">
        {title}
      </AppText>
      <AppText variant="bodySmall" tone="secondary" align="center">
        {message}
      </AppText>
      {children}
    </Stack>
  );
}
