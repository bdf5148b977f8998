package httpapi

import (
	"cmp"
	"context"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"leaklight/server/internal/corpus"
	"leaklight/server/internal/hashrange"
)

// RangeGetter returns a complete range or an error.
type RangeGetter interface {
	GetRange(ctx context.Context, prefix hashrange.Prefix) (corpus.Range, error)
}

type rangeHandler struct {
	ranges RangeGetter
}

func (h rangeHandler) getRange(c *gin.Context) {
	prefix, err := hashrange.ParsePrefix(strings.TrimPrefix(c.Param("prefix"), "/"))
	if err != nil {
		respondWithError(c, http.StatusBadRequest, err.Error())
		return
	}
	// A client that compares an NTLM hash with SHA-1 suffixes would report every password as safe.
	if mode := c.Query("mode"); mode != "" && !strings.EqualFold(mode, "sha1") {
		respondWithError(c, http.StatusBadRequest, "mode must be sha1")
		return
	}
	stored, err := h.ranges.GetRange(c.Request.Context(), prefix)
	if err == nil {
		err = respondWithRange(c, stored)
	}
	if err != nil {
		respondWithFailure(c, http.StatusServiceUnavailable, "range is unavailable", err)
	}
}

func respondWithRange(c *gin.Context, stored corpus.Range) error {
	options := renderOptions{
		isPadded:  strings.EqualFold(c.GetHeader("Add-Padding"), "true"),
		isGzipped: acceptsGzip(c.GetHeader("Accept-Encoding")),
	}
	c.Header("Vary", "Accept-Encoding, Add-Padding")
	if !options.isPadded && matchesETag(c.GetHeader("If-None-Match"), stored.Checksum) {
		enableCaching(c, stored.Checksum)
		c.Status(http.StatusNotModified)
		return nil
	}

	renderer := rendererPool.Get().(*rangeRenderer)
	defer rendererPool.Put(renderer)
	body, err := renderer.renderRange(stored.EncodedEntries, options)
	if err != nil {
		return err
	}
	if !options.isPadded {
		enableCaching(c, stored.Checksum)
	}
	if options.isGzipped {
		c.Header("Content-Encoding", "gzip")
	}
	c.Header("Content-Length", strconv.Itoa(len(body)))
	c.Data(http.StatusOK, "text/plain; charset=utf-8", body)
	return nil
}

// enableCaching sets a weak ETag, because the plain and the gzipped body share it.
func enableCaching(c *gin.Context, checksum string) {
	c.Header("Cache-Control", "public, max-age=86400")
	c.Header("ETag", "W/"+strconv.Quote(checksum))
}

func matchesETag(ifNoneMatch, checksum string) bool {
	return ifNoneMatch == "*" || strings.Contains(ifNoneMatch, strconv.Quote(checksum))
}

func acceptsGzip(acceptEncoding string) bool {
	for element := range strings.SplitSeq(strings.ToLower(acceptEncoding), ",") {
		coding, quality, _ := strings.Cut(strings.ReplaceAll(element, " ", ""), ";q=")
		if coding == "gzip" {
			weight, err := strconv.ParseFloat(cmp.Or(quality, "1"), 64)
			return err == nil && weight > 0
		}
	}
	return false
}
