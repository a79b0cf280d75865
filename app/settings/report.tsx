import type { ReactNode } from 'react';
import { ReportContentSections } from '../../src/components/report/ReportContentSections';
import { ReportIntroCard } from '../../src/components/report/ReportIntroCard';
import { ReportRangeSection } from '../../src/components/report/ReportRangeSection';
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
      <ReportIntroCard />
      <ReportRangeSection
        range={form.options.range}
        onChange={(range) => form.changeOptions({ range })}
      />
      <ReportContentSections form={form} />
    </Screen>
  );
}
