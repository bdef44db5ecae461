import { Row, RowGroup, Sheet } from '@fitness/ui';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import { type ReactNode, useState } from 'react';
import { needsInstallSteps } from '@/device/install';
import { InstallSteps } from './InstallSteps';

export function InstallRow(): ReactNode {
  const [open, setOpen] = useState(false);
  if (!needsInstallSteps()) return null;
  return (
    <>
      <RowGroup>
        <Row
          icon={SquarePlus}
          role="button"
          title="Add to Home Screen"
          detail="Open it like an app, and get notifications"
          onPress={() => setOpen(true)}
        />
      </RowGroup>
      {open && (
        <Sheet title="Add to Home Screen" onClose={() => setOpen(false)}>
          <InstallSteps />
        </Sheet>
      )}
    </>
  );
}
