import { router } from "expo-router";
import { useDeferredValue, type ReactElement } from "react";

import { TestCard } from "@/components/home/test-card";
import { UpNextCard } from "@/components/home/up-next-card";
import { TabScreen } from "@/components/profiles/tab-screen";
import { ScreenBody } from "@/components/ui/screen-body";
import { openProfilePicker, openQuestion, openTestIntro } from "@/lib/navigation";
import { useActiveProfile, useProgressList } from "@/lib/state/profile-hooks";

export default function HomeRoute(): ReactElement {
  const profile = useActiveProfile();
  // Home stays mounted below the Question screen, where its update must not delay an answer.
  const progressList = useDeferredValue(useProgressList());
  return (
    <TabScreen title="Tests" profile={profile} onSwitchProfile={openProfilePicker}>
      <ScreenBody>
        <UpNextCard
          progressList={progressList}
          onOpenTest={openTestIntro}
          onContinueTest={openQuestion}
          onOpenHistory={() => router.navigate("/history")}
        />
        {progressList.map((progress) => (
          <TestCard key={progress.definition.id} {...progress} onOpen={openTestIntro} />
        ))}
      </ScreenBody>
    </TabScreen>
  );
}
