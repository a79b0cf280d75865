import type { Formatter } from '../domain/format/formatter';
import { renderReport } from '../domain/report/renderReport';
import { countRecordedDays, type ReportOptions } from '../domain/report/report';
import type { ReportColors } from '../domain/report/reportStyles';
import { loadReport } from './loadReport';
import type { Services } from './services';

const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'PH'];

/** Makes the PDF and opens the share sheet, unless the range has no record in the chosen areas. */
export async function shareReport(
  services: Pick<Services, 'database' | 'settingsStore' | 'clock' | 'pdfPrinter' | 'fileSharer'>,
  options: ReportOptions,
  formatter: Formatter,
  colors: ReportColors,
): Promise<'shared' | 'empty'> {
  const report = await loadReport(services, options);
  if (countRecordedDays(report) === 0) return 'empty';
  const uri = await services.pdfPrinter.printToFile({
    fileName: `tessera-report-${options.range.startDate}-to-${options.range.endDate}.pdf`,
    html: renderReport(report, formatter, colors),
    pageSize: LETTER_REGIONS.includes(formatter.locale.regionCode ?? '') ? LETTER_SIZE : A4_SIZE,
  });
  await services.fileSharer.shareFile({
    uri,
    mimeType: 'application/pdf',
    dialogTitle: 'Share your report',
  });
  return 'shared';
}
