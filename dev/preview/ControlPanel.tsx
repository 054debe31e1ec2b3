import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FakeBilling } from '../fakes/fakeBilling';
import {
  BILLING_OUTCOMES,
  buildScannedCode,
  CAMERA_CONDITIONS,
  PROVIDER_OUTCOMES,
} from '../fakes/fakeControls';
import { SAMPLE_PRODUCTS } from '../sample-data/sampleProducts';
import { CheckboxField, SelectField, TextField } from './ControlFields';
import { controls, settings } from './previewState';

export function ControlPanel({ billing }: { billing: FakeBilling }): ReactNode {
  return (
    <aside>
      <h1>Cartlight preview</h1>
      <CameraSection />
      <PhoneSection />
      <StoreSection billing={billing} />
      <SignInSection />
    </aside>
  );
}

function CameraSection(): ReactNode {
  const { barcode, cameraCondition, cameraPermission } = useStore(controls);
  const [text, setText] = useState(SAMPLE_PRODUCTS.oatDrink.barcode);
  return (
    <section>
      <h2>Camera</h2>
      <TextField label="Barcode" list="sample-barcodes" value={text} onChange={setText} />
      <datalist id="sample-barcodes">
        {Object.values(SAMPLE_PRODUCTS).map((product) => (
          <option key={product.barcode} value={product.barcode} label={product.name.en} />
        ))}
      </datalist>
      <button
        onClick={() => controls.setState({ barcode: barcode ? null : buildScannedCode(text) })}
      >
        {barcode ? `Take ${barcode.text} out of view` : 'Hold in front of the camera'}
      </button>
      <SelectField
        label="Permission"
        options={['granted', 'undetermined', 'denied']}
        value={cameraPermission}
        onChange={(value) => controls.setState({ cameraPermission: value })}
      />
      <SelectField
        label="Hardware"
        options={CAMERA_CONDITIONS}
        value={cameraCondition}
        onChange={(value) => controls.setState({ cameraCondition: value })}
      />
    </section>
  );
}

function PhoneSection(): ReactNode {
  const { isOnline, sharedFiles } = useStore(controls);
  const { textScale } = useStore(settings);
  const sharedFile = sharedFiles.at(-1);
  return (
    <section>
      <h2>Phone</h2>
      <CheckboxField
        label="Offline"
        value={!isOnline}
        onChange={(isOffline) => controls.setState({ isOnline: !isOffline })}
      />
      <CheckboxField
        label="Large text (1.5×)"
        value={textScale !== 1}
        onChange={(isLarge) => settings.setState({ textScale: isLarge ? 1.5 : 1 })}
      />
      {sharedFile && (
        <a
          download={sharedFile.name}
          href={`data:${sharedFile.mimeType},${encodeURIComponent(sharedFile.content)}`}
        >
          Download {sharedFile.name}
        </a>
      )}
    </section>
  );
}

function StoreSection({ billing }: { billing: FakeBilling }): ReactNode {
  const { billingOutcome, storeAccount, requiresRestore } = useStore(controls);

  async function endSubscription(): Promise<void> {
    await billing.setSubscription(null);
    location.reload();
  }

  return (
    <section>
      <h2>App store</h2>
      <SelectField
        label="Billing outcome"
        options={BILLING_OUTCOMES}
        value={billingOutcome}
        onChange={(value) => controls.setState({ billingOutcome: value })}
      />
      <TextField
        label="Store account"
        placeholder="One per shopper"
        value={storeAccount ?? ''}
        onChange={(value) => controls.setState({ storeAccount: value || null })}
      />
      <CheckboxField
        label="Purchases need Restore"
        value={requiresRestore}
        onChange={(value) => controls.setState({ requiresRestore: value })}
      />
      <button onClick={endSubscription}>End subscription and restart</button>
    </section>
  );
}

function SignInSection(): ReactNode {
  const { providerOutcome, providerEmail } = useStore(controls);
  const { endpoints } = useStore(settings);
  return (
    <section>
      <h2>Sign-in</h2>
      <SelectField
        label="Google, Apple"
        options={PROVIDER_OUTCOMES}
        value={providerOutcome}
        onChange={(value) => controls.setState({ providerOutcome: value })}
      />
      <TextField
        label="Provider email"
        value={providerEmail}
        onChange={(value) => controls.setState({ providerEmail: value })}
      />
      <a href={`${endpoints.standInsUrl}/mailbox`} target="_blank">
        Open the mailbox
      </a>
    </section>
  );
}
