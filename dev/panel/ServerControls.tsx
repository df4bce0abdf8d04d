import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { useStore } from "zustand";
import { Button, ChoiceChip, Text } from "@/shared/ui";
import type { DevServer } from "./devServer";
import { PanelRow, PanelSection } from "./PanelSection";
import { simulateReturnToForeground } from "./simulateForeground";

const VERDICT_OPTIONS = [
  { label: "Real check", verdict: null },
  { label: "Match", verdict: "match" },
  { label: "No match", verdict: "no_match" },
  { label: "Unclear", verdict: "unclear" },
];

export function ServerControls({ devServer }: { devServer: DevServer }): ReactElement {
  const state = useStore(devServer.stateStore);
  if (!state) return <Text color="muted">The dev server has not responded.</Text>;

  async function updateClock(method: "POST" | "DELETE", body?: { advanceMs: number }): Promise<void> {
    await devServer.sendRequest(method, "/dev/clock", body);
    simulateReturnToForeground();
  }

  return (
    <>
      <PanelSection title="Next verdict">
        <PanelRow>
          {VERDICT_OPTIONS.map(({ label, verdict }) => (
            <ChoiceChip
              key={label}
              label={label}
              isSelected={state.nextVerdict === verdict}
              onPress={() => devServer.sendRequest("PUT", "/dev/next-verdict", { verdict })}
            />
          ))}
        </PanelRow>
      </PanelSection>
      <PanelSection title={`Clock: ${devServer.clock.getCurrentTime().toLocaleString()}`}>
        <PanelRow>
          <Button
            label="+1 hour"
            variant="secondary"
            onPress={() => updateClock("POST", { advanceMs: millisecondsInHour })}
          />
          <Button
            label="+1 day"
            variant="secondary"
            onPress={() => updateClock("POST", { advanceMs: millisecondsInDay })}
          />
          <Button label="Reset" variant="secondary" onPress={() => updateClock("DELETE")} />
        </PanelRow>
      </PanelSection>
      <PanelSection title="Test logins">
        <Text color="muted" selectable>
          {state.testLogins.user} has a month of history. {state.testLogins.reviewer} signs in to the console.
        </Text>
        <PanelRow>
          <Button label="Inbox" variant="secondary" onPress={() => Linking.openURL(state.inboxUrl)} />
          <Button label="Review console" variant="secondary" onPress={() => Linking.openURL(state.consoleUrl)} />
        </PanelRow>
      </PanelSection>
    </>
  );
}
