import type { ReactElement } from "react";

import { AppText } from "@/components/ui/app-text";
import { BulletList } from "@/components/ui/bullet-list";
import { Card } from "@/components/ui/card";
import { FieldGroup } from "@/components/ui/field-group";
import { LabelledText } from "@/components/ui/labelled-text";
import { ListCard } from "@/components/ui/list-card";
import { MediaRow } from "@/components/ui/media-row";
import { Section } from "@/components/ui/section";
import { TagList } from "@/components/ui/tag-list";
import type { TypeOutcome } from "@/lib/domain/dichotomy";
import type { HueName } from "@/lib/domain/identifiers";

type TypeProfileSectionProps = { type: TypeOutcome; hue: HueName };

export function TypeProfileSection({ type, hue }: TypeProfileSectionProps): ReactElement {
  const { strengths, cautions, workSettings, careers } = type.profile;
  return (
    <>
      <Section title={`${type.code} at work`}>
        <Card highlightHue={hue}>
          <FieldGroup label="Likely strengths" isDense>
            <BulletList entries={strengths} hue={hue} />
          </FieldGroup>
          <FieldGroup label="Things to watch" isDense>
            <BulletList entries={cautions} hue={hue} />
          </FieldGroup>
          <LabelledText label="Work settings" text={workSettings} />
          <FieldGroup label="Fields of work to explore">
            <TagList tags={careers.map((label) => ({ label, hue }))} />
          </FieldGroup>
        </Card>
      </Section>
      {type.neighbors.length > 0 && (
        <Section title="Also close to you">
          <ListCard>
            {type.neighbors.map(({ code, profile, pair: { winner, loser } }) => (
              <MediaRow key={code}>
                <AppText variant="label">{`${profile.name} · ${code}`}</AppText>
                <AppText variant="captionStrong" tone={loser.scale.hue}>
                  {`${loser.scale.label} instead of ${winner.scale.label}`}
                </AppText>
                <AppText tone="secondary">{profile.summary}</AppText>
              </MediaRow>
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}
