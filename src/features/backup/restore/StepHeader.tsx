import type { ComponentProps, ReactNode } from 'react';

import { FormHeading } from '@/components';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Announces its title, because the steps replace each other without any navigation. */
export function StepHeader(props: ComponentProps<typeof FormHeading>): ReactNode {
  useAnnouncement(props.title);
  return <FormHeading {...props} />;
}
