// The inbox's child process: the same command that an operator runs.
import "../commands/cells";
