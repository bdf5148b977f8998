package httpapi

import (
	"bytes"
	"errors"
	"sync"

	"github.com/klauspost/compress/gzip"

	"leaklight/server/internal/hashrange"
)

type renderOptions struct {
	isPadded  bool
	isGzipped bool
}

// rangeRenderer turns a stored range into a response body. Its buffers total about 500 KB, so
// renderers are pooled.
type rangeRenderer struct {
	entries       []hashrange.Entry
	paddedEntries []hashrange.Entry
	text          []byte
	compressed    bytes.Buffer
	gzipWriter    *gzip.Writer
}

var rendererPool = sync.Pool{New: func() any {
	// Random hexadecimal digits have no repeated strings, so a match search only costs time.
	gzipWriter, _ := gzip.NewWriterLevel(nil, gzip.HuffmanOnly) // Only an invalid level is an error.
	return &rangeRenderer{gzipWriter: gzipWriter}
}}

// renderRange returns a body that is valid until the next call.
func (r *rangeRenderer) renderRange(encodedEntries []byte, options renderOptions) ([]byte, error) {
	var err error
	if r.entries, err = hashrange.AppendDecoded(r.entries[:0], encodedEntries); err != nil {
		return nil, err
	}
	entries := r.entries
	if options.isPadded {
		r.paddedEntries = hashrange.AppendPadded(r.paddedEntries[:0], entries)
		entries = r.paddedEntries
	}
	r.text = hashrange.AppendText(r.text[:0], entries)
	if !options.isGzipped {
		return r.text, nil
	}
	r.compressed.Reset()
	r.gzipWriter.Reset(&r.compressed)
	_, writeErr := r.gzipWriter.Write(r.text)
	closeErr := r.gzipWriter.Close()
	return r.compressed.Bytes(), errors.Join(writeErr, closeErr)
}
