package importer

import (
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"strings"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
)

const directoryPageSize = 4096

var errNoRangeFiles = errors.New("directory contains no range files, which are named like 5BAA6.txt or 5BAA6")

// readDirectory continues after a rejected file, because each file is an independent range.
func readDirectory(directory *os.File, writer *batchWriter, reporter Reporter) error {
	namesByPrefix, fileCount, err := listRangeFiles(directory)
	if err != nil {
		return err
	}
	if fileCount == 0 {
		return errNoRangeFiles
	}
	readFileCount := 0
	for prefix, name := range namesByPrefix {
		if name == "" {
			continue
		}
		if err := readRangeFile(filepath.Join(directory.Name(), name), hashrange.Prefix(prefix), writer); err != nil {
			return err
		}
		readFileCount++
		reporter.ReportProgress(readFileCount, fileCount)
	}
	return nil
}

// listRangeFiles ignores other files, such as the downloader's index and temporary files.
func listRangeFiles(directory *os.File) (namesByPrefix []string, fileCount int, err error) {
	namesByPrefix = make([]string, hashrange.PrefixCount)
	for {
		names, err := directory.Readdirnames(directoryPageSize)
		if errors.Is(err, io.EOF) {
			return namesByPrefix, fileCount, nil
		}
		if err != nil {
			return nil, 0, err
		}
		for _, name := range names {
			prefix, err := hashrange.ParsePrefix(strings.TrimSuffix(strings.ToLower(name), ".txt"))
			if err != nil {
				continue
			}
			if otherName := namesByPrefix[prefix]; otherName != "" {
				return nil, 0, fmt.Errorf("files %s and %s are both range %s; remove one", min(name, otherName), max(name, otherName), prefix.Hex())
			}
			namesByPrefix[prefix] = name
			fileCount++
		}
	}
}

func readRangeFile(path string, prefix hashrange.Prefix, writer *batchWriter) error {
	file, err := os.Open(path)
	if err != nil {
		return writer.rejectRange(err)
	}
	defer file.Close()
	entries, err := hashrange.ParseRange(file)
	if err != nil {
		return writer.rejectRange(fmt.Errorf("%s: %w", path, err))
	}
	return writer.addRange(corpus.NewRange(prefix, entries), location{path: path, lineNumber: 1})
}
