import Banner from 'common/Banner/Banner';
import Button from 'common/Button/Button';
import ProgressBar from 'common/ProgressBar/ProgressBar';
import LoadingOrError from 'common/Screen/LoadingOrError';
import Sheet from 'common/Sheet/Sheet';
import {Small} from 'common/Text/Text';
import VerifyBanner from 'containers/VerifyBanner/VerifyBanner';
import {useDatabase} from 'hooks/useDatabase';
import {useOneAtATime} from 'hooks/useOneAtATime';
import {useRead} from 'hooks/useRead';
import strings from 'localization/strings';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {MAX_LETTERS, writeLetters} from 'services/letters';
import {loadPdf} from 'services/pdf';
import {noteContact} from 'services/records/due/contacts';
import {planNotices, queueNotices} from 'services/records/due/notices';
import {sharePdfs} from 'services/share';
import {selectSession} from 'store/session/slice';
import NoticePreview from './NoticePreview';

const words = strings.notices;

/** Previews and sends the notices for some `siteIds`, or else for a due list's `filter`. */
export default function NoticeSheet({filter, siteIds, onClose}) {
  const {list, told = false, today} = filter;
  const db = useDatabase();
  const {account} = useSelector(selectSession);
  const {canMail = true} = account;
  const query = useRead(planNotices, {...filter, told, siteIds, canMail});
  const plan = query.data;
  const previewed = plan?.letter.slice(0, MAX_LETTERS) ?? [];
  const emails = plan?.email ?? [];
  const [share, setShare] = useState(null);
  const [failure, setFailure] = useState(null);
  // Only the tester knows whether a PDF was printed and posted.
  const [made, setMade] = useState(null);

  async function sendEmails() {
    await queueNotices(db, emails, setShare);
    if (previewed.length === 0) {
      onClose();
    }
  }

  async function makeLetters() {
    const [written, {lettersPdf}] = await Promise.all([
      writeLetters(db, previewed, {list, today, email: account.email}),
      loadPdf(),
    ]);
    if (written.letters.length === 0) {
      throw new Error(words.nobody);
    }
    const bytes = await lettersPdf(written, setShare);
    await sharePdfs([{name: `due-notices-${today}.pdf`, bytes}], words.title);
    setMade(written);
  }

  async function markLetters() {
    await noteContact(db, {devices: made.devices, way: 'letter', today});
    onClose();
  }

  const steps = made
    ? [[words.markLetters(made.letters.length), markLetters]]
    : [
        emails.length > 0 && [words.sendEmails(emails.length), sendEmails],
        previewed.length > 0 && [
          words.makeLetters(previewed.length),
          makeLetters,
        ],
      ].filter(Boolean);
  const take = useOneAtATime(async step => {
    setFailure(null);
    setShare(0);
    await step().catch(setFailure);
    setShare(null);
  });
  const footer = (
    <>
      {failure ? <Banner tone="fail" text={failure.message} /> : null}
      {made ? <Small tone="ink">{words.printHint}</Small> : null}
      {share === null ? null : <ProgressBar share={share} />}
      {steps.map(([label, step], place) => (
        <Button
          key={label}
          kind={place === 0 ? 'filled' : undefined}
          label={label}
          disabled={share !== null}
          onPress={() => take(step)}
        />
      ))}
      <Button label={made ? words.notSent : words.close} onPress={onClose} />
    </>
  );
  const scope = told ? 'told' : 'notTold';
  return (
    <Sheet title={words.title} footer={footer} onDismiss={onClose}>
      <Small>{words.scopes[siteIds ? 'chosen' : scope]}</Small>
      {canMail ? null : <Banner tone="caution" text={words.noMail} />}
      {emails.length > 0 ? <VerifyBanner /> : null}
      {plan ? (
        <NoticePreview plan={plan} today={today} />
      ) : (
        <LoadingOrError query={query} />
      )}
    </Sheet>
  );
}
