import TitledSection from '../../components/layout/TitledSection.js';
import useNumberFormat from '../../context/useNumberFormat.js';
import { describeTotal, labelAgeGroups } from '../../domain/summaryText.js';
import { chartColors } from '../../theme/index.js';
import BarRow from './BarRow.js';

export default function AgeSection({ ageGroups }) {
  const numberFormat = useNumberFormat();
  const scaleMinor = Math.max(...ageGroups.map(({ valueMinor }) => valueMinor));

  return (
    <TitledSection title="Days since filing" isFlush>
      {labelAgeGroups(ageGroups).map((group) => (
        <BarRow
          key={group.label}
          title={group.label}
          total={group}
          label={describeTotal(group.fullLabel, group, numberFormat)}
          segments={[{ amountMinor: group.valueMinor, color: chartColors.ages[group.index] }]}
          scaleMinor={scaleMinor}
        />
      ))}
    </TitledSection>
  );
}
