import {
  countAnalysesByVerdict,
  deleteAllAnalyses,
  selectAnalysis,
  selectTopAnalyses,
} from '../store/aiAnalysisTable';
import { createAnalysisRecorder } from './analysisRecorder';
import { createSweeper } from './sweeper';

export function createImageChecker(services) {
  const { database, imageFiles } = services;
  const recordAnalysis = createAnalysisRecorder(services);

  function listResults({ verdict, limit }) {
    return database.runQuery(async (connection) => ({
      analyses: await selectTopAnalyses(connection, { verdict, limit }),
      verdictCounts: await countAnalysesByVerdict(connection),
    }));
  }

  async function clearResults() {
    await database.runTransaction(deleteAllAnalyses);
    imageFiles.deletePickedCopies();
  }

  return {
    checkFile: (fileUri) => recordAnalysis(fileUri),
    ...createSweeper(services, recordAnalysis),
    getAnalysis: (analysisId) => database.runQuery((connection) => selectAnalysis(connection, analysisId)),
    listResults,
    clearResults,
  };
}
