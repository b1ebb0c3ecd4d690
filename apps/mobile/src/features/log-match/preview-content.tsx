import type { RatingScope } from "@remontada/api-client";
import {
  Banner,
  Heading,
  Note,
  SegmentedTabs,
  SkeletonGroup,
  SkeletonRows,
  Text,
  XStack,
  YStack,
} from "@remontada/ui";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { getShortName, joinNames } from "../../format/names";
import { useFormatters } from "../../hooks/use-formatters";
import { formatSets, getWinner } from "../matches/match-score";
import { getScopeLabel } from "../matches/scope-labels";
import { PreviewChanges } from "./preview-changes";
import type { ReviewedResult } from "./reviewed-result";
import { useMatchPreview } from "./use-match-preview";

/** The body of the sheet that shows each player's rating change before a result is saved. */
export function PreviewContent({ review }: { review: ReviewedResult }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { status, preview, refusalMessage } = useMatchPreview(review);
  const [selectedScope, setSelectedScope] = useState<RatingScope>("global");
  const { teamA, teamB, sets } = review.result;
  const rating =
    preview.ratingScopes.find(({ scope }) => scope === selectedScope) ?? preview.ratingScopes[0];
  const confirmerNames = teamB.filter(({ kind }) => kind === "account").map(getShortName);
  const scopeOptions = preview.ratingScopes.map(({ scope }) => ({
    value: scope,
    label: (scope === "season" && review.seasonName) || getScopeLabel(t, scope, preview.category),
  }));

  return (
    <>
      <YStack alignItems="center">
        {/* Two texts, so that a long heading wraps before the score and never inside it. */}
        <XStack flexWrap="wrap" justifyContent="center" columnGap={7}>
          <Heading variant="title">
            {t(getWinner(sets) === "A" ? "logMatch.preview.won" : "logMatch.preview.lost")}
          </Heading>
          <Text variant="title">{formatSets(sets)}</Text>
        </XStack>
        {rating !== undefined && (
          <Text variant="caption" color="$muted" textAlign="center">
            {t("logMatch.preview.chance", { chance: formatPercent(rating.winChanceA) })}
          </Text>
        )}
      </YStack>
      {refusalMessage !== undefined && <Banner tone="danger" message={refusalMessage} />}
      {status === "estimate" && refusalMessage === undefined && (
        <Banner
          icon={CloudOff}
          title={t("logMatch.preview.estimate")}
          message={t("logMatch.preview.estimateNote")}
        />
      )}
      {rating !== undefined && refusalMessage === undefined && (
        <>
          {scopeOptions.length > 1 && (
            <SegmentedTabs
              label={t("logMatch.preview.scopes")}
              options={scopeOptions}
              value={rating.scope}
              onChange={setSelectedScope}
            />
          )}
          {status === "loading" ? (
            <SkeletonGroup>
              <SkeletonRows rowCount={4} />
            </SkeletonGroup>
          ) : (
            <PreviewChanges players={[...teamA, ...teamB]} rating={rating} />
          )}
          <Note
            message={
              preview.confirmsImmediately
                ? t("logMatch.preview.immediate")
                : t("logMatch.preview.confirmation", { names: joinNames(t, confirmerNames, "or") })
            }
          />
        </>
      )}
    </>
  );
}
