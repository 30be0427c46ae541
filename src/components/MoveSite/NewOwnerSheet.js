import Banner from 'common/Banner/Banner';
import {
  ContactFields,
  CustomerNameField,
  newCustomer,
} from 'containers/CustomerFields/CustomerFields';
import FormSheet from 'common/Form/FormSheet';
import {Small} from 'common/Text/Text';
import {customerFormSchema, guessFromSearch} from 'domain/index';
import strings from 'localization/strings';
import {moveSiteToNew} from 'services/records/entry/sites';

const words = strings.site;

export default function NewOwnerSheet({
  siteId,
  keepContact,
  points,
  search,
  onPickSimilar,
  ...props
}) {
  return (
    <FormSheet
      {...props}
      title={words.addOwner}
      action={words.addAndMove}
      schema={customerFormSchema}
      values={newCustomer(guessFromSearch(search).customer)}
      save={(db, customer) =>
        moveSiteToNew(db, siteId, customer, {keepContact})
      }>
      {points.map(point => (
        <Banner key={point.text} {...point} />
      ))}
      <Small>{words.moveNote}</Small>
      <CustomerNameField onPickSimilar={onPickSimilar} />
      <ContactFields />
    </FormSheet>
  );
}
