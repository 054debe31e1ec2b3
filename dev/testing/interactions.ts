import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** `textsByLabel` maps the label of each text field to its new content. */
export async function fillFields(textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent.changeText(await screen.findByLabelText(label), text);
  }
}
