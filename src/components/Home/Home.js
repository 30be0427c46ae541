import Button, {IconButton} from 'common/Button/Button';
import {Column, Columns} from 'common/Layout/Columns';
import {Wrap} from 'common/Layout/Layout';
import Menu, {MenuRow} from 'common/Menu/Menu';
import TwoCorrectionsBanner from './components/TwoCorrectionsBanner';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import LoadingOrError, {isReady} from 'common/Screen/LoadingOrError';
import SearchEntry from 'common/SearchBox/SearchEntry';
import {Body} from 'common/Text/Text';
import AfterFirstSync from 'containers/FirstSync/AfterFirstSync';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {formatDay} from 'domain/index';
import {useRead} from 'hooks/useRead';
import {useToday} from 'hooks/useToday';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {readHome} from 'services/records/due/home';
import InstallBanner from './components/InstallBanner';
import LicenceBanner from './components/LicenceBanner';
import ReminderBanner from './components/ReminderBanner';
import styles from './styles';
import SyncBadge from './components/SyncBadge';
import Tiles from './components/Tiles';
import TodaysVisits from './components/TodaysVisits';
import {useTappedNotification} from './hooks/useTappedNotification';
import Welcome from './components/Welcome';

const PLACES = [
  [ROUTES.customers, 'account-group-outline', strings.customer.list],
  [ROUTES.reports, 'file-document-outline', strings.filing.reports],
  [ROUTES.yearAhead, 'calendar-month-outline', strings.due.yearAhead],
  [ROUTES.gauges, 'gauge', strings.gauge.list],
];

export default function Home({navigation}) {
  const today = useToday();
  const home = useRead(readHome, today);
  const {counts, visits, licenceExpiry, hasReports} = home.data ?? {};
  useTappedNotification();
  const go = route => () => navigation.navigate(route);
  return (
    <Screen
      root
      wide={!counts?.empty}
      title={strings.product}
      actions={
        <IconButton
          icon="cog-outline"
          label={strings.settings.title}
          onPress={go(ROUTES.settings)}
        />
      }
      tools={counts && !counts.empty && <SearchEntry />}
      footer={
        <Button
          kind={counts?.empty ? 'quiet' : 'filled'}
          icon="plus"
          label={strings.newTest}
          onPress={go(ROUTES.pickDevice)}
        />
      }>
      {isReady(home) ? (
        <Scroller>
          <Wrap style={styles.status}>
            <Body tone="muted">{formatDay(today)}</Body>
            <SyncBadge />
          </Wrap>
          <TwoCorrectionsBanner />
          <AfterFirstSync>
            <Columns>
              <Column>
                {counts.empty ? <Welcome /> : null}
                <TodaysVisits visits={visits} />
                <Tiles counts={counts} />
              </Column>
              <Column>
                <ReminderBanner />
                {licenceExpiry ? (
                  <LicenceBanner expiry={licenceExpiry} />
                ) : null}
                {hasReports ? <VerifyBanner /> : null}
                <Menu>
                  {PLACES.map(([route, icon, label]) => (
                    <MenuRow
                      key={route}
                      icon={icon}
                      label={label}
                      onPress={go(route)}
                    />
                  ))}
                </Menu>
                <InstallBanner />
              </Column>
            </Columns>
          </AfterFirstSync>
        </Scroller>
      ) : (
        <LoadingOrError query={home} />
      )}
    </Screen>
  );
}
