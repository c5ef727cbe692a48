// Package jsoncache keeps large responses that are equal for all users, encoded and compressed.
package jsoncache

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"
)

// Document is a JSON value that is ready to send.
type Document struct {
	JSON     []byte
	GzipJSON []byte
	// ETag depends on the content alone, so it is equal on every replica.
	ETag string
}

// Cache holds the latest Document of each key. The zero value is an empty cache.
type Cache struct {
	mutex   sync.Mutex
	entries map[string]entry
}

type entry struct {
	document      Document
	revision      string
	loadStartTime time.Time
}

// GetDocument returns the document of key, at revision or newer. The caller reads
// revision first, and it must change whenever the result of loadValue does.
func (c *Cache) GetDocument(key, revision string, loadValue func() (any, error)) (Document, error) {
	callTime := time.Now()
	c.mutex.Lock()
	defer c.mutex.Unlock()

	// A load that started while this call waited is new enough, so the waiting calls share one.
	if cached, isCached := c.entries[key]; isCached && (cached.revision == revision || cached.loadStartTime.After(callTime)) {
		return cached.document, nil
	}

	loadStartTime := time.Now()
	value, err := loadValue()
	if err != nil {
		return Document{}, err
	}
	document, err := encodeDocument(value)
	if err != nil {
		return Document{}, fmt.Errorf("encode %T: %w", value, err)
	}
	if c.entries == nil {
		c.entries = map[string]entry{}
	}
	c.entries[key] = entry{document: document, revision: revision, loadStartTime: loadStartTime}
	return document, nil
}

func encodeDocument(value any) (Document, error) {
	content, err := json.Marshal(value)
	if err != nil {
		return Document{}, err
	}
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, err = compressor.Write(content)
	if err := errors.Join(err, compressor.Close()); err != nil {
		return Document{}, err
	}
	digest := sha256.Sum256(content)
	return Document{JSON: content, GzipJSON: compressed.Bytes(), ETag: fmt.Sprintf(`W/"%x"`, digest[:16])}, nil
}
