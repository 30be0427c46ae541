import {IconButton} from 'common/Button/Button';
import {FactCard} from 'common/Card/Card';
import Banner from 'common/Banner/Banner';
import {Column, Columns} from 'common/Layout/Columns';
import BelowTheFold from 'common/Screen/BelowTheFold';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import ShareButton from 'containers/ShareButton/ShareButton';
import CertificationCard from 'containers/Signature/CertificationCard';
import {useDatabase} from 'hooks/useDatabase';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {useEffect} from 'react';
import {readReportView} from 'services/records/reports/reports';
import HistoryBanners from './components/HistoryBanners';
import LockedCard from './components/LockedCard';
import NextSteps from './components/NextSteps';
import ReadingsCard from './components/ReadingsCard';
import {DraftActions, LockedActions} from './components/ReportActions';
import ResultBanner from './components/ResultBanner';
import SendsCard from './components/SendsCard';
import TwinsBanner from './components/TwinsBanner';

const words = strings.report;

export default function ReportView({navigation, route}) {
  const {reportId} = route.params;
  const db = useDatabase();
  const view = useRead(readReportView, reportId, useToday());
  // When sync splits a draft, the view stays with what this phone typed.
  useEffect(
    () =>
      db.subscribe(({moved = []}) => {
        const move = moved.find(({from}) => from === reportId);
        if (move) {
          navigation.setParams({reportId: move.to});
        }
      }),
    [db, navigation, reportId],
  );
  if (!isReady(view)) {
    return <LoadingOrErrorScreen title={words.title} query={view} />;
  }
  const {report, description} = view.data;
  const isDraft = report.status === 'draft';
  return (
    <Screen
      wide
      title={words.title}
      subtitle={description.number}
      actions={
        <>
          {isDraft ? null : <ShareButton reportId={report.id} />}
          <IconButton
            icon="home-outline"
            label={words.home}
            onPress={navigation.popToTop}
          />
        </>
      }
      footer={
        isDraft ? (
          <DraftActions {...view.data} />
        ) : (
          <LockedActions {...view.data} />
        )
      }>
      {/* A withdrawal is asked for at the bottom, and shows at the top. */}
      <Scroller key={view.data.state}>
        <Columns>
          <Column>
            <ResultBanner {...view.data} />
            {report.draftId === reportId && !isDraft && (
              <Banner text={strings.sync.completedMeanwhile} />
            )}
            <TwinsBanner {...view.data} />
            <HistoryBanners {...view.data} />
            {description.warnings.map(text => (
              <Banner key={text} tone="caution" text={text} />
            ))}
            <NextSteps {...view.data} />
            <SendsCard reportId={report.id} />
            {description.tables.map(table => (
              <ReadingsCard key={table.title} {...table} />
            ))}
          </Column>
          <Column>
            <BelowTheFold>
              {Object.values(description.sections).map(section => (
                <FactCard key={section.title} {...section} />
              ))}
              {isDraft ? null : (
                <>
                  <CertificationCard {...description.certification} />
                  <LockedCard {...view.data} />
                </>
              )}
            </BelowTheFold>
          </Column>
        </Columns>
      </Scroller>
    </Screen>
  );
}
