package importer

import (
	"errors"
	"fmt"
	"os"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
)

const lastPrefix hashrange.Prefix = hashrange.PrefixCount - 1

// readSingleFile stops at the first malformed line, because the range of that line is unknown.
func readSingleFile(file *os.File, writer *batchWriter, reporter Reporter) error {
	err := hashrange.ScanCorpus(file, func(parsed hashrange.ParsedRange) error {
		if parsed.IsLast && parsed.Prefix != lastPrefix {
			return fmt.Errorf("line %d: the file ends before prefix %s, so its last range, %s, may be incomplete and was skipped",
				parsed.FirstLineNumber, lastPrefix.Hex(), parsed.Prefix.Hex())
		}
		// Hashes are uniformly distributed, so the prefix measures progress even in a pipe.
		reporter.ReportProgress(int(parsed.Prefix)+1, hashrange.PrefixCount)
		start := location{path: file.Name(), lineNumber: parsed.FirstLineNumber}
		return writer.addRange(corpus.NewRange(parsed.Prefix, parsed.Entries), start)
	})
	if errors.Is(err, hashrange.ErrUnordered) {
		// In an unordered file, a change of prefix does not show that a range is complete.
		writer.discardPending()
	}
	return err
}
