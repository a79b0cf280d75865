import type { ReactNode } from 'react';
import { ReportContentSections } from '../../src/components/report/ReportContentSections';
import { ReportRangeSection } from '../../src/components/report/ReportRangeSection';
import { IconHero } from '../../src/components/settings/IconHero';
import { Button, FieldError, Screen, StackHeader } from '../../src/components/ui';
import { useReportForm } from '../../src/hooks/useReportForm';

export default function ReportRoute(): ReactNode {
  const form = useReportForm();
  return (
    <Screen
      testID="report"
      header={<StackHeader title="Health report" />}
      footer={
        <>
          <FieldError message={form.problem} />
          <Button
            label={form.isPending ? 'Making your report' : 'Share PDF'}
            icon="share-outline"
            isDisabled={!form.isValid}
            isLoading={form.isPending}
            onPress={form.submitForm}
            testID="report.share"
          />
        </>
      }
    >
      <IconHero
        icon="document-text"
        title="For your doctor or dietitian"
        caption="A PDF with charts and summaries, made on this phone. It holds only what you choose."
      />
      <ReportRangeSection
        range={form.options.range}
        onChange={(range) => form.changeOptions({ range })}
      />
      <ReportContentSections form={form} />
    </Screen>
  );
}
