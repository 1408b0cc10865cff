import { isDraftPending } from '@kinpurse/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Divider, Row } from '../../../../components';
import { useSheet } from '../../../../hooks';
import { getCorrectedTime } from '../../../../services';
import { useFlagMessages } from '../../hooks/useFlagMessages';
import { BulkActions } from './BulkActions';
import { OfflineHint } from './DraftNotices';
import { ItemDraftRow } from './ItemDraftRow';
import { ItemReviewSheet } from './ItemReviewSheet';
import { RequestQuote } from './RequestQuote';
import { TransactionDraftRow } from './TransactionDraftRow';
import { TransactionReviewSheet } from './TransactionReviewSheet';

const DRAFT_ROWS = { transaction: TransactionDraftRow, shopping_item: ItemDraftRow };
const REVIEW_SHEETS = { transaction: TransactionReviewSheet, shopping_item: ItemReviewSheet };

function DraftReviewSheet({ draft }) {
  const ReviewSheet = REVIEW_SHEETS[draft.kind];
  return <ReviewSheet draft={draft} />;
}

/**
 * The "Awaiting approval" card, with Draft review. Without `drafts` it draws no card, but it should
 * stay mounted so that the sheet can finish closing.
 * @param props.showsRequests Quotes each request above its drafts.
 * @param props.opensReview Starts with Draft review open, if there is exactly one draft.
 * @param props.footer Replaces the actions on all drafts.
 */
export function DraftsCard({ drafts, showsRequests = false, opensReview = false, footer }) {
  const { t } = useTranslation('assistant');
  const listFlagMessages = useFlagMessages();
  const pendingDrafts = drafts.filter((draft) => isDraftPending(draft, getCorrectedTime()));
  const isReviewOpenAtMount = opensReview && drafts.length === 1 && pendingDrafts.length === 1;
  const reviewSheet = useSheet(DraftReviewSheet, isReviewOpenAtMount && { draft: drafts[0] });

  function renderDraft(draft, index) {
    const DraftRow = DRAFT_ROWS[draft.kind];
    const startsRequest = draft.createdAt !== drafts[index - 1]?.createdAt;
    return (
      <Fragment key={draft.id}>
        {index > 0 && <Divider />}
        {showsRequests && startsRequest && <RequestQuote draft={draft} lineCount={2} />}
        <DraftRow
          draft={draft}
          isPending={pendingDrafts.includes(draft)}
          flagMessages={listFlagMessages(draft)}
          onEdit={() => reviewSheet.open({ draft })}
        />
      </Fragment>
    );
  }

  return (
    <>
      {drafts.length > 0 && (
        <Card>
          {pendingDrafts.length > 0 && (
            <Row>
              <Badge tone="primary" icon={Hourglass} label={t('drafts.statuses.pending')} />
            </Row>
          )}
          {drafts.map(renderDraft)}
          {footer ||
            (pendingDrafts.length > 1 && (
              <BulkActions
                drafts={pendingDrafts}
                readyDrafts={pendingDrafts.filter((draft) => listFlagMessages(draft).length === 0)}
              />
            ))}
          {pendingDrafts.length > 0 && <OfflineHint />}
        </Card>
      )}
      {reviewSheet.render()}
    </>
  );
}
