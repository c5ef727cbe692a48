// Package fakes holds the in-memory dependencies that the tests and the dev entry point pass to app.New.
package fakes

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
)

// Interceptor runs at the start of each Send. Send fails, and records nothing, when it returns an error.
type Interceptor func(ctx context.Context) error

// FailOnce returns an Interceptor that fails its first call only.
func FailOnce() Interceptor {
	var hasFailed atomic.Bool
	return func(context.Context) error {
		if hasFailed.CompareAndSwap(false, true) {
			return errors.New("simulated delivery failure")
		}
		return nil
	}
}

// recorder is a list of sent items that is safe for concurrent use.
type recorder[Item any] struct {
	mutex       sync.Mutex
	items       []Item
	interceptor Interceptor
}

// SetInterceptor makes later Send calls fail or block. A nil interceptor restores the default.
func (r *recorder[Item]) SetInterceptor(interceptor Interceptor) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.interceptor = interceptor
}

func (r *recorder[Item]) recordItem(ctx context.Context, item Item) error {
	r.mutex.Lock()
	interceptor := r.interceptor
	r.mutex.Unlock()
	if interceptor != nil {
		if err := interceptor(ctx); err != nil {
			return err
		}
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.items = append(r.items, item)
	return nil
}

// listItems never returns nil, so that an empty result is encoded as a JSON array.
func (r *recorder[Item]) listItems() []Item {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return append([]Item{}, r.items...)
}
