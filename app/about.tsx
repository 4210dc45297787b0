import ExternalLink from "lucide-react-native/icons/external-link";
import Heart from "lucide-react-native/icons/heart";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";

import { AboutHero } from "@/components/about/about-hero";
import { MethodList } from "@/components/about/method-list";
import { showToast } from "@/components/toasts/show-toast";
import { ActionRow } from "@/components/ui/action-row";
import { CalloutCard } from "@/components/ui/callout-card";
import { Card } from "@/components/ui/card";
import { Divider } from "@/components/ui/divider";
import { ScreenBody } from "@/components/ui/screen-body";
import { ScreenContainer } from "@/components/ui/screen-container";
import { ScreenHeader } from "@/components/ui/screen-header";
import { Section } from "@/components/ui/section";
import { TEST_DEFINITIONS } from "@/lib/catalog";
import { DISCLAIMER } from "@/lib/domain/disclaimer";
import { goBack } from "@/lib/navigation";
import { openDonation, openReview, type OpenOutcome } from "@/lib/services/external-pages";
import { useServices } from "@/lib/services/services-context";

export default function AboutRoute(): ReactElement {
  const services = useServices();
  return (
    <ScreenContainer>
      <ScreenHeader title="About" onBack={goBack} />
      <ScreenBody>
        <AboutHero version={services.appInfo.version} />
        <CalloutCard
          hue="violet"
          title="What these tests can tell you"
          message={`${DISCLAIMER} The tests are short adaptations of known methods, with our own questions. They haven't been validated in studies with people.`}
        />
        <CalloutCard
          hue="green"
          title="Your privacy"
          message="There is no account and no tracking: nothing leaves the device unless you share it. Uninstalling the app erases every profile and result."
        />
        <Card>
          <ActionRow
            icon={Star}
            trailingIcon={ExternalLink}
            label="Rate the app"
            description="A rating helps other people find it."
            onPress={() => void openReview(services).then(reportOutcome)}
          />
          <Divider />
          <ActionRow
            icon={Heart}
            trailingIcon={ExternalLink}
            label="Donate"
            description="Always voluntary, unlocks nothing."
            onPress={() => void openDonation(services).then(reportOutcome)}
          />
        </Card>
        <Section title="The methods">
          <MethodList definitions={TEST_DEFINITIONS} />
        </Section>
      </ScreenBody>
    </ScreenContainer>
  );
}

function reportOutcome(outcome: OpenOutcome): void {
  if (outcome === "unreachable") {
    showToast({ message: "No connection" });
  }
}
