package testserver

import (
	"sync"
	"time"
)

const (
	// WaitTimeout is how long a test waits for an asynchronous effect before it fails.
	WaitTimeout  = 30 * time.Second
	pollInterval = 5 * time.Millisecond
)

// RunConcurrently starts requestCount requests at the same time and returns their responses by index.
func RunConcurrently(requestCount int, sendRequest func(index int) *Response) []*Response {
	responses := make([]*Response, requestCount)
	start := make(chan struct{})
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() {
			<-start
			responses[index] = sendRequest(index)
		})
	}
	close(start)
	requests.Wait()
	return responses
}

// CountStatuses returns the number of responses with each status.
func CountStatuses(responses []*Response) map[int]int {
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}

// WaitUntil polls isSatisfied on the test's goroutine, so that it can use every helper.
func (s *Server) WaitUntil(condition string, isSatisfied func() bool) {
	s.T.Helper()
	for deadline := time.Now().Add(WaitTimeout); !isSatisfied(); time.Sleep(pollInterval) {
		if time.Now().After(deadline) {
			s.T.Fatalf("timed out after %s waiting until %s", WaitTimeout, condition)
		}
	}
}
