import { router } from "expo-router";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Info from "lucide-react-native/icons/info";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";

import { TabScreen } from "@/components/profiles/tab-screen";
import { ANSWER_MODE_OPTIONS } from "@/components/settings/answer-mode-options";
import { ClearDataDialog } from "@/components/settings/clear-data-dialog";
import { SwitchRow } from "@/components/settings/switch-row";
import { ActionRow } from "@/components/ui/action-row";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { FieldGroup } from "@/components/ui/field-group";
import { ScreenBody } from "@/components/ui/screen-body";
import { SegmentedControl } from "@/components/ui/segmented-control";
import type { SelectionOption } from "@/components/ui/selection-props";
import type { AppSettings } from "@/lib/domain/records";
import { formatCount } from "@/lib/domain/text-format";
import { openProfilePicker } from "@/lib/navigation";
import { useActiveProfile } from "@/lib/state/profile-hooks";
import { useAppActions, useAppState } from "@/lib/state/store-context";
import { SPACING } from "@/lib/theme/layout";

const THEME_OPTIONS: SelectionOption<AppSettings["theme"]>[] = [
  { value: "light", label: "Light" },
  { value: "dark", label: "Dark" },
  { value: "system", label: "System" },
];

const OVERRIDE_OPTIONS = [{ value: null, label: "Default" }, ...ANSWER_MODE_OPTIONS];

export default function SettingsRoute(): ReactElement {
  const actions = useAppActions();
  const profile = useActiveProfile();
  const settings = useAppState((state) => state.data.settings);
  const profileCount = useAppState((state) => state.data.profiles.length);
  const resultCount = useAppState((state) => state.data.results.length);
  const [isClearDialogOpen, setIsClearDialogOpen] = useState(false);

  return (
    <TabScreen title="Settings" profile={profile} onSwitchProfile={openProfilePicker}>
      <ScreenBody gap={SPACING.lg}>
        <FieldGroup label="Appearance">
          <Card>
            <SegmentedControl
              label="Theme"
              options={THEME_OPTIONS}
              value={settings.theme}
              onChange={(theme) => actions.updateSettings({ theme })}
            />
          </Card>
        </FieldGroup>
        <FieldGroup label="Answers">
          <Card>
            <SegmentedControl
              label="Default answer mode"
              options={ANSWER_MODE_OPTIONS}
              value={settings.defaultAnswerMode}
              onChange={(defaultAnswerMode) => actions.updateSettings({ defaultAnswerMode })}
            />
            <SegmentedControl
              label={`Just for ${profile.name}`}
              options={OVERRIDE_OPTIONS}
              value={profile.answerMode}
              onChange={actions.setAnswerModeOverride}
            />
            <Divider />
            <SwitchRow
              label="Move on after each answer"
              description="You only press Next on the last question."
              isOn={settings.autoAdvance}
              onChange={(autoAdvance) => actions.updateSettings({ autoAdvance })}
            />
          </Card>
        </FieldGroup>
        <FieldGroup label="This app">
          <Card>
            <ActionRow
              icon={Info}
              trailingIcon={ChevronRight}
              label="About"
              onPress={() => router.navigate("/about")}
            />
            <Divider />
            <ActionRow
              icon={Trash}
              label="Clear all data"
              tone="destructive"
              onPress={() => setIsClearDialogOpen(true)}
            />
          </Card>
        </FieldGroup>
      </ScreenBody>
      {isClearDialogOpen && (
        <ClearDataDialog
          dataDescription={`${formatCount(profileCount, "profile")} and ${formatCount(resultCount, "result")}`}
          onConfirm={actions.clearAllData}
          onCancel={() => setIsClearDialogOpen(false)}
        />
      )}
    </TabScreen>
  );
}
