import AppVersion from 'common/AppVersion/AppVersion';
import Button from 'common/Button/Button';
import Card, {Fact} from 'common/Card/Card';
import Menu, {MenuRow} from 'common/Menu/Menu';
import TesterSheet from 'containers/RecordFields/TesterSheet';
import UnitCard from 'containers/RecordFields/UnitCard';
import BelowTheFold from 'common/Screen/BelowTheFold';
import Screen from 'common/Screen/Screen';
import Scroller from 'common/Screen/Scroller';
import {isReady, LoadingOrErrorScreen} from 'common/Screen/LoadingOrError';
import SignatureCard from 'containers/Signature/SignatureCard';
import {formatDay, labels, printed} from 'domain/index';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {ROUTES} from 'navigation/routes';
import {useState} from 'react';
import {readTester} from 'services/records/settings/tester';
import AccountCard from './AccountCard';
import LocaleCard from './LocaleCard';
import NoticesCard from './NoticesCard';
import RemindersCard from './RemindersCard';
import SpreadsheetsCard from './SpreadsheetsCard';

const words = strings.settings;

function TesterCard({tester}) {
  const [editing, setEditing] = useState(false);
  return (
    <Card
      title={words.tester}
      aside={
        <Button
          kind="small"
          label={strings.edit}
          aria-label={words.editTester}
          onPress={() => setEditing(true)}
        />
      }>
      <Fact label={labels.testerName} value={tester.name || strings.notSet} />
      <Fact
        label={labels.licenceNo}
        value={tester.licenceNo || strings.notSet}
      />
      <Fact
        label={labels.licenceExpiry}
        value={tester.licenceExpiry && formatDay(tester.licenceExpiry)}
      />
      <Fact label={labels.company} value={tester.company || strings.notSet} />
      <Fact label={printed.companyAddress} value={tester.companyAddress} />
      <Fact label={printed.companyPhone} value={tester.companyPhone} />
      {editing ? (
        <TesterSheet tester={tester} onClose={() => setEditing(false)} />
      ) : null}
    </Card>
  );
}

export default function Settings({navigation}) {
  const tester = useRead(readTester);
  if (!isReady(tester)) {
    return <LoadingOrErrorScreen title={words.title} query={tester} />;
  }
  const go = route => () => navigation.navigate(route);
  return (
    <Screen title={words.title}>
      <Scroller>
        <TesterCard tester={tester.data} />
        <SignatureCard />
        <UnitCard unit={tester.data.unit} />
        <Menu>
          <MenuRow
            icon="tune-variant"
            label={strings.limits.title}
            onPress={go(ROUTES.passLimits)}
          />
          <MenuRow
            icon="bank-outline"
            label={strings.authority.list}
            onPress={go(ROUTES.authorities)}
          />
        </Menu>
        <BelowTheFold>
          <RemindersCard tester={tester.data} />
          <NoticesCard tester={tester.data} />
          <LocaleCard locale={tester.data.locale} />
          <SpreadsheetsCard />
          <AccountCard />
          <AppVersion />
        </BelowTheFold>
      </Scroller>
    </Screen>
  );
}
