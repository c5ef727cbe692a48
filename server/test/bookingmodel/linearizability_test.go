package bookingmodel_test

import (
	"flag"
	"log"
	"reflect"
	"slices"
	"testing"

	"pgregory.net/rapid"

	"matspot/server/test/testserver"
)

const (
	batchCount = 20
	// maxBatchSize is the number of requests for one session that the server lets reach the database at once.
	maxBatchSize = 4
)

// TestMain sets defaults for a quick, seeded run. Override them with, for example, -rapid.seed=0 -rapid.checks=1000.
func TestMain(m *testing.M) {
	for name, value := range map[string]string{"rapid.seed": "1", "rapid.checks": "10", "rapid.nofailfile": "true"} {
		if err := flag.Set(name, value); err != nil {
			log.Fatal(err)
		}
	}
	m.Run()
}

// Each batch of concurrent requests must give the responses, bookings, waitlist order
// and promotion notifications that the model gives for some sequential order of it.
func TestConcurrentBookingCommandsAreLinearizable(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	rapid.Check(t, func(t *rapid.T) {
		system := createSystemUnderTest(server)
		before := system.readState(t)
		for range batchCount {
			commands := rapid.SliceOfN(rapid.Custom(drawCommand), 2, maxBatchSize).Draw(t, "commands")

			outcomes := system.runConcurrently(t, commands)

			after := system.readState(t)
			if !isLinearizable(before, commands, outcomes, after) {
				t.Fatalf("no order of the commands explains the result\nbefore:   %+v\ncommands: %+v\noutcomes: %v\nafter:    %+v",
					before, commands, outcomes, after)
			}
			before = after
		}
	})
}

// weightedCommandKinds makes removal and deletion rare, so that most users stay members.
var weightedCommandKinds = append(
	slices.Repeat([]commandKind{cancelBooking, joinWaitlist, bookSession, joinWaitlist, changeCapacity, leaveWaitlist}, 3),
	removeMember, deleteAccount,
)

func drawCommand(t *rapid.T) command {
	return command{
		Kind:         rapid.SampledFrom(weightedCommandKinds).Draw(t, "kind"),
		UserIndex:    rapid.IntRange(0, userCount-1).Draw(t, "user_index"),
		SessionIndex: rapid.IntRange(0, sessionCount-1).Draw(t, "session_index"),
		Capacity:     rapid.IntRange(1, 4).Draw(t, "capacity"),
	}
}

func isLinearizable(before gymModel, commands []command, outcomes []outcome, after gymModel) bool {
	return slices.ContainsFunc(listPermutations(len(commands)), func(order []int) bool {
		run := newModelRun(before)
		for _, index := range order {
			if expected := run.applyCommand(commands[index]); expected != outcomeUnspecified && expected != outcomes[index] {
				return false
			}
		}
		return reflect.DeepEqual(run.gymModel, after)
	})
}

// listPermutations returns every order of the indexes below indexCount.
func listPermutations(indexCount int) [][]int {
	if indexCount == 0 {
		return [][]int{{}}
	}
	var permutations [][]int
	for _, shorter := range listPermutations(indexCount - 1) {
		for position := range indexCount {
			permutations = append(permutations, slices.Insert(slices.Clone(shorter), position, indexCount-1))
		}
	}
	return permutations
}
