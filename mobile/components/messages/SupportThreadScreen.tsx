import { useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Badge, LinkStrip, StripItem, Text } from "@/components/ui";
import { getSupportCasePath } from "@/lib/advisor/routes";
import { fetchFilerReturns } from "@/lib/api/messages";
import type { TaxReturn } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useRequest } from "@/lib/hooks/useRequest";
import { useThread } from "@/lib/hooks/useThreads";
import type { Tone } from "@/lib/theme/tokens";

import { StateMenu } from "./StateMenu";
import { ThreadScreen } from "./ThreadScreen";

const TONES_BY_ACTION: Partial<Record<TaxReturn["nextAction"], Tone>> = {
  pay: "accent",
  fixRejection: "error",
  none: "success",
};

function FilerReturns({ threadId }: { threadId: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { client } = useEnvironment();
  const { result, errorCode, retry } = useRequest(
    useCallback(() => fetchFilerReturns(client, threadId), [client, threadId]),
  );

  if (!result?.length) {
    const textKey = result ? "inbox.noReturns" : errorCode ? "inbox.reloadReturns" : "common.loading";
    return (
      <LinkStrip>
        <StripItem onPress={errorCode ? retry : undefined}>
          <Text variant="caption" color="textSecondary">
            {t(textKey)}
          </Text>
        </StripItem>
      </LinkStrip>
    );
  }
  return (
    <LinkStrip>
      {result.map(({ id, year, nextAction }) => (
        <StripItem key={id} onPress={() => router.push(getSupportCasePath(id))}>
          <Text variant="strong" isTabular>
            {year}
          </Text>
          <Badge
            tone={TONES_BY_ACTION[nextAction] ?? "info"}
            label={t(`supportCase.nextActions.${nextAction}.title`)}
          />
        </StripItem>
      ))}
    </LinkStrip>
  );
}

export function SupportThreadScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const openThread = useThread(id);
  const { thread, isLoaded } = openThread;
  return (
    <ThreadScreen
      threadId={id}
      openThread={openThread}
      action={thread?.state && isLoaded && <StateMenu thread={thread} />}
      links={<FilerReturns threadId={id} />}
    />
  );
}
